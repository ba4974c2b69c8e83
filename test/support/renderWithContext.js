import { act, createElement } from 'react';
import { QueryClientProvider } from '@tanstack/react-query';
import { create } from 'react-test-renderer';
import { AppContext } from '../../src/hooks/useAppContext.js';

Object.assign(globalThis, {
  IS_REACT_ACT_ENVIRONMENT: true,
  IS_REACT_NATIVE_TEST_ENVIRONMENT: true,
});

/**
 * Renders `element` inside the providers that the data hooks need.
 * @returns {Promise<{getOutput: Function, rerender: Function}>}
 */
export const renderWithContext = async (element, { context, queryClient }) => {
  const wrapElement = (child) =>
    createElement(
      QueryClientProvider,
      { client: queryClient },
      createElement(AppContext, { value: context }, child),
    );
  const renderer = await act(() => create(wrapElement(element)));
  return {
    getOutput: () => renderer.toJSON(),
    rerender: (nextElement) => act(async () => renderer.update(wrapElement(nextElement))),
  };
};
