import { useIsFirstPass } from '../hooks/useIsFirstPass.js';

/** Mounts `children` in an interruptible render after their parent is first painted. */
const SecondPass = ({ children }) => (useIsFirstPass() ? null : children);

export default SecondPass;
