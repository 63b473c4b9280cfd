import { Children } from 'react';
import { FlexWidget, OverlapWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

import { getLinkAttributes } from './linkAttributes';

const CSS_SIZES = { match_parent: '100%', wrap_content: 'auto' };
const TEXT_STYLE = {
  whiteSpace: 'nowrap',
  overflow: 'hidden',
  textOverflow: 'ellipsis',
  maxWidth: '100%',
};

function convertStyle(style = {}) {
  const {
    width,
    height,
    flex = 0,
    flexGap,
    backgroundGradient,
    padding = 0,
    paddingHorizontal = padding,
    paddingVertical = padding,
    ...sharedStyle
  } = style;
  return {
    boxSizing: 'border-box',
    alignItems: 'flex-start',
    flexDirection: 'column',
    flex: `${flex} 0 auto`,
    gap: flexGap,
    width: CSS_SIZES[width] ?? width,
    height: CSS_SIZES[height] ?? height,
    padding: `${paddingVertical}px ${paddingHorizontal}px`,
    backgroundImage:
      backgroundGradient &&
      `linear-gradient(to bottom right, ${backgroundGradient.from}, ${backgroundGradient.to})`,
    ...sharedStyle,
  };
}

/** Draws an element of react-native-android-widget with CSS in place of Android's layouts. */
export function AndroidPreview({ element, onOpenUrl }) {
  const { type, props } = element;
  const style = convertStyle(props.style);
  const children = Children.toArray(props.children).map(child => (
    <AndroidPreview key={child.key} element={child} onOpenUrl={onOpenUrl} />
  ));

  switch (type) {
    case FlexWidget:
      return (
        <div
          style={{ ...style, display: 'flex' }}
          {...getLinkAttributes(props.clickActionData?.uri, onOpenUrl)}
        >
          {children}
        </div>
      );
    case OverlapWidget:
      return (
        <div style={{ ...style, position: 'relative' }}>
          {children.map(child => (
            <div key={child.key} style={{ position: 'absolute', inset: 0 }}>
              {child}
            </div>
          ))}
        </div>
      );
    case TextWidget:
      return <div style={{ ...style, ...TEXT_STYLE }}>{props.text}</div>;
    case SvgWidget:
      return (
        <img alt="" style={style} src={`data:image/svg+xml,${encodeURIComponent(props.svg)}`} />
      );
    default:
      return <AndroidPreview element={type(props)} onOpenUrl={onOpenUrl} />;
  }
}
