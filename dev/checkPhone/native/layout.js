export const WINDOW = {width: 390, height: 844};

const INSETS = {top: 47, right: 0, bottom: 34, left: 0};
const ROW_HEIGHT = 48;

export const SAFE_AREA = {
  frame: {x: 0, y: 0, ...WINDOW},
  insets: INSETS,
  verticalCornerAdaptedInsets: INSETS,
  horizontalCornerAdaptedInsets: INSETS,
};

const isStretched = ({flex, flexGrow, top, bottom}) =>
  flex > 0 || flexGrow > 0 || (top !== undefined && bottom !== undefined);

/** Not a real layout, only a plausible size: lists and sheets wait for one. */
export function frameOf({props}) {
  const usualHeight = isStretched(props) ? WINDOW.height : ROW_HEIGHT;
  return {
    x: 0,
    y: 0,
    width: Number.isFinite(props.width) ? props.width : WINDOW.width,
    height: Number.isFinite(props.height) ? props.height : usualHeight,
  };
}
