import {act, createElement} from 'react';
import {create} from 'react-test-renderer';

globalThis.IS_REACT_ACT_ENVIRONMENT = true;
globalThis.IS_REACT_NATIVE_TEST_ENVIRONMENT = true;

/** Mounts a component with no screen, for adapters that a browser cannot run. */
export function render(component, props) {
  let tree;
  act(() => void (tree = create(createElement(component, props))));
  return {
    propsOf: type => tree.root.findByType(type).props,
    update: changes =>
      act(() => tree.update(createElement(component, {...props, ...changes}))),
    unmount: () => act(() => tree.unmount()),
  };
}
