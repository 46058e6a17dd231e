type Props = Record<string, unknown>;

export interface View {
  name: string;
  props: Props;
  children: View[];
  /** React's own record of the view, which events are sent to. */
  fiber: {memoizedProps: Props | null};
}

export const WINDOW = {width: 390, height: 844, scale: 3, fontScale: 1};
const ROW_HEIGHT = 60;
const TEXTS = ['RCTText', 'RCTVirtualText'];

/** There is no layout here: a list's row is short, and all else fills the window. */
export const sizeOf = ({fiber}: View) => [
  WINDOW.width,
  fiber.memoizedProps?.index !== undefined ? ROW_HEIGHT : WINDOW.height,
];

export const textOf = (view: View): string =>
  view.name === 'RCTRawText'
    ? String(view.props.text)
    : view.children
        .filter(child => !isHidden(child))
        .map(textOf)
        .filter(Boolean)
        .join(' ');

const flatten = (view: View): View[] => [
  view,
  ...view.children.flatMap(flatten),
];

const isHidden = ({props}: View) =>
  props.display === 'none' ||
  props.accessibilityElementsHidden ||
  props.importantForAccessibility === 'no-hide-descendants';

const shown = (view: View): View[] =>
  isHidden(view) ? [] : [view, ...view.children.flatMap(shown)];

export const isButton = ({props, fiber}: View) =>
  !!props.accessible && !!fiber.memoizedProps?.onClick;

export const showsWork = ({name, props}: View) =>
  props.role === 'progressbar' || /ActivityIndicator|ProgressBar/.test(name);

/** What a browser forgives and a phone does not. */
function faultOf(view: View): string | false {
  const {name, props, children} = view;
  const numbers = [props.d, props.accessibilityValue ?? []].flatMap(value =>
    typeof value === 'string' ? value : Object.values(value ?? {}),
  );
  return (
    (!TEXTS.includes(name) &&
      children.some(child => child.name === 'RCTRawText') &&
      'Text outside <Text>') ||
    (/NaN|Infinity/.test(numbers.join()) && 'A number that is not finite') ||
    (!!props.accessible &&
      children.flatMap(shown).some(isButton) &&
      'A button that a screen reader cannot reach')
  );
}

/** Stands in for Fabric, React Native's renderer, and keeps the views as a tree. */
export function createScreen(onFault: (fault: string) => void) {
  let roots: View[] = [];
  let send = (_fiber: object, _event: string, _detail: object) => {};
  const clone = (view: View, props?: Props, children = view.children) => ({
    ...view,
    props: {...view.props, ...props},
    children: [...children],
  });
  const manager = {
    registerEventHandler: (handler: typeof send) => (send = handler),
    createNode(
      ...[, name, , props, fiber]: [
        number,
        string,
        number,
        Props,
        View['fiber'],
      ]
    ) {
      const view: View = {name, props: {...props}, children: [], fiber};
      if (props?.onLayout) {
        setTimeout(() => {
          const [width, height] = sizeOf(view);
          send(fiber, 'topLayout', {layout: {x: 0, y: 0, width, height}});
        });
      }
      return view;
    },
    cloneNodeWithNewProps: (view: View, props: Props) => clone(view, props),
    cloneNodeWithNewChildren: (view: View) => clone(view, {}, []),
    cloneNodeWithNewChildrenAndProps: (view: View, props: Props) =>
      clone(view, props, []),
    createChildSet: () => [],
    appendChild: (parent: View, child: View) => parent.children.push(child),
    appendChildToSet: (set: View[], child: View) => set.push(child),
    completeRoot(_root: number, set: View[]) {
      roots = set;
      for (const view of roots.flatMap(flatten)) {
        const fault = faultOf(view);
        if (fault) {
          onFault(`${fault} in ${view.name}: ${textOf(view).slice(0, 80)}`);
        }
      }
    },
    dispatchCommand() {},
    setNativeProps() {},
    findShadowNodeByTag_DEPRECATED: () => null,
    unstable_DefaultEventPriority: 0,
    unstable_DiscreteEventPriority: 1,
    unstable_getCurrentEventPriority: () => 0,
  };
  return {
    manager,
    /** The views that a person can see now. A sheet covers all others. */
    inSight(): View[] {
      const all = roots.flatMap(shown);
      const sheet = all.findLast(({name}) => name.endsWith('ModalHostView'));
      return sheet ? shown(sheet) : all;
    },
    send: (view: View, event: string, detail: object = {}) =>
      send(view.fiber, event, detail),
  };
}
