export default {
  '*.{js,cjs}': ['eslint --max-warnings 0', 'prettier --write'],
  '*.{css,html,json,md}': 'prettier --write',
};
