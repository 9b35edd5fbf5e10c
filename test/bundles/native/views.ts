// The UI manager, after ReactFabric-prod.js. It keeps the tree and the focus, and lays nothing out.

export const WINDOW = {width: 360, height: 800, scale: 2, fontScale: 1};
const ROW_HEIGHT = 60;

export const isField = view => /TextInput/.test(view.type);
export const isModal = view => view.type === 'RCTModalHostView';
export const isCamera = view => view.type === 'CKCamera';

/** The view and all in it, less covered screens and whatever else has left the window. */
export function attached(view, skips = _view => false) {
  const {type, props, children} = view;
  const hidden =
    props.display === 'none' || props.activityState === 0 || skips(view);
  // What slides in, as the drawer does, is revealed by a worklet, and none runs here.
  if (hidden && !props.transform) return [];
  const front = type === 'RNSScreenStack' ? children.slice(-1) : children;
  return [view, ...front.flatMap(child => attached(child, skips))];
}

const within = view => [view, ...view.children.flatMap(within)];

/** After ViewShadowNode.cpp. Any other view is flattened, and its children go to the nearest of these. */
const holdsChildren = ({type, props}) =>
  type !== 'RCTView' ||
  props.collapsable === false ||
  props.accessibilityElementsHidden ||
  props.importantForAccessibility === 'no-hide-descendants' ||
  props.overflow === 'hidden' ||
  props.zIndex !== undefined;

/** The tags of the native views around one. When they change, it leaves the window and comes back. */
export const nativeParents = ({parent}) =>
  parent
    ? [...(holdsChildren(parent) ? [parent.tag] : []), ...nativeParents(parent)]
    : [];

export const textOf = view =>
  view.type === 'RCTRawText'
    ? view.props.text
    : view.children
        .map(textOf)
        .filter(Boolean)
        .join(/Text$/.test(view.type) ? '' : ' ');

/** Enough for a list to fill itself: a view that stretches is as tall as its parent. */
function heightOf({props, parent}) {
  if (typeof props.height === 'number') return props.height;
  if (!(props.flex || props.flexGrow || props.bottom === 0)) return ROW_HEIGHT;
  return parent ? heightOf(parent) : WINDOW.height;
}

export function createViews(platform, onCommit) {
  const root = {type: 'Root', props: {flex: 1}, children: []};
  const state = {focused: undefined, keyboardUp: false};
  let mounted = new Set();
  let dispatch;

  const send = (view, event, details = {}) =>
    mounted.has(view) &&
    dispatch(view.handle, event, {target: view.tag, ...details});

  function focus(view) {
    const before = state.focused;
    if (view === before) return;
    state.focused = view;
    // Android gives no keyboard to a window that is still opening.
    const opening =
      platform === 'android' &&
      [...mounted].some(other => isModal(other) && !other.shown);
    state.keyboardUp =
      Boolean(view) && view.props.showSoftInputOnFocus !== false && !opening;
    setImmediate(() => {
      send(before, 'topBlur');
      send(view, 'topFocus');
    });
  }

  function attach(view) {
    if (view.props.autoFocus) focus(view);
    if (view.props.onLayout) {
      const layout = {x: 0, y: 0, width: WINDOW.width, height: heightOf(view)};
      setImmediate(() => send(view, 'topLayout', {layout}));
    }
    if (isModal(view)) {
      setTimeout(() => {
        view.shown = true;
        send(view, 'topShow');
      }, 50);
    }
  }

  // React hands over immutable nodes. The view behind them lasts, as a native one does.
  function mount({view, props, children}, parent) {
    return Object.assign(view, {
      props,
      parent,
      children: children.map(child => mount(child, view)),
    });
  }

  const commands = {
    focus,
    blur: view => view === state.focused && focus(undefined),
    setTextAndSelection(view, keysSeen, text) {
      // It is ignored if more keys have come since.
      if (text !== null && keysSeen >= view.keys) view.text = text;
    },
  };

  const clone = (node, props, children) => ({
    view: node.view,
    props: {...node.props, ...props},
    children,
  });
  const sizeOf = ({view}) => [0, 0, WINDOW.width, heightOf(view)];

  const uiManager = {
    createNode: (tag, type, _rootTag, props, handle) => ({
      view: {tag, type, handle, props: {}, text: props?.text ?? '', keys: 0},
      props: {...props},
      children: [],
    }),
    cloneNodeWithNewChildren: node => clone(node, {}, []),
    cloneNodeWithNewChildrenAndProps: (node, props) => clone(node, props, []),
    cloneNodeWithNewProps: (node, props) => clone(node, props, node.children),
    appendChild: (node, child) => node.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set, child) => set.push(child),
    completeRoot(_rootTag, nodes) {
      root.children = nodes.map(node => mount(node, root));
      const before = mounted;
      mounted = new Set(within(root));
      if (!attached(root).includes(state.focused)) focus(undefined);
      for (const view of mounted) if (!before.has(view)) attach(view);
      onCommit([...mounted]);
    },
    registerEventHandler: handler => (dispatch = handler),
    dispatchCommand: ({view}, name, args) => commands[name]?.(view, ...args),
    unstable_getCurrentEventPriority() {},
    findShadowNodeByTag_DEPRECATED() {},
    setIsJSResponder() {},
    sendAccessibilityEvent() {},
  };

  const dom = {
    linkRootNode: () => ({view: root}),
    isConnected: ({view}) => mounted.has(view),
    getBoundingClientRect: sizeOf,
    measure: (node, report) => report(...sizeOf(node), 0, 0),
    measureInWindow: (node, report) => report(...sizeOf(node)),
    measureLayout: (node, _other, _fail, report) => report(...sizeOf(node)),
  };

  return {root, state, send, focus, uiManager, dom};
}
