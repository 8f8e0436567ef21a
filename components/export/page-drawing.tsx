import type { ReactElement } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';
import Svg, { Path, Rect, Text as SvgText } from 'react-native-svg';

import { Directed } from '@/components/ui/direction';
import {
  BOLD_WEIGHT,
  FONT_FAMILIES,
  SHARE_BEFORE_ANCHOR,
  type Page,
  type Shape,
  type TextShape,
} from '@/lib/export/page/page';

/**
 * react-native-svg places glyphs one at a time, and on Android reverses right-to-left text itself. That suits Latin,
 * Greek, Cyrillic and CJK, but breaks scripts that join or reorder their letters, so the platform sets those.
 */
const NEEDS_SHAPING = /[^\0-\u02ff\u0370-\u052f\u1e00-\u1fff\u2010-\u2027\u2030-\ud7a3\uff00-\uffef]/;
const FONT_FAMILY = Platform.select({ ios: FONT_FAMILIES[0], android: 'sans-serif', default: FONT_FAMILIES.join() });
/** A line is this many font sizes tall so that no mark is cut off. The platform centres the letters in it. */
const LINE_HEIGHT = 2;
const BASELINE = 1.35;
const ALIGNMENT = { start: 'flex-start', middle: 'center', end: 'flex-end' } as const;

interface PageDrawingProps {
  page: Page;
  width: number;
}

const needsShaping = (shape: Shape): shape is TextShape => shape.type === 'text' && NEEDS_SHAPING.test(shape.text);
const weightOf = ({ isBold }: TextShape): typeof BOLD_WEIGHT | '400' => (isBold ? BOLD_WEIGHT : '400');

/** A printed page as a view, to be captured as an image. It is already mirrored where its language asks for that. */
export function PageDrawing({ page, width }: PageDrawingProps): ReactElement {
  const scale = width / page.width;
  const height = page.height * scale;
  return (
    <Directed direction="ltr" collapsable={false} style={[styles.page, { width, height }]}>
      <Svg width={width} height={height} viewBox={`0 0 ${page.width} ${page.height}`}>
        {page.shapes.map((shape, index) => !needsShaping(shape) && <SvgShape key={index} shape={shape} />)}
      </Svg>
      {page.shapes.filter(needsShaping).map((shape, index) => (
        <ShapedText key={index} shape={shape} scale={scale} pageWidth={width} />
      ))}
    </Directed>
  );
}

function SvgShape({ shape }: { shape: Shape }): ReactElement {
  if (shape.type === 'text') {
    const { text, x, y, anchor, size, fill } = shape;
    const font = { fontFamily: FONT_FAMILY, fontSize: size, fontWeight: weightOf(shape) };
    return (
      <SvgText x={x} y={y} textAnchor={anchor} fill={fill} {...font}>
        {text}
      </SvgText>
    );
  }
  const paint = { fill: shape.fill, stroke: shape.stroke, strokeWidth: shape.strokeWidth };
  if (shape.type === 'path') return <Path d={shape.d} {...paint} />;
  return <Rect x={shape.x} y={shape.y} width={shape.width} height={shape.height} {...paint} />;
}

/** Text is placed by its box, since each platform flips `textAlign` in its own way for right-to-left text. */
function ShapedText({ shape, scale, pageWidth }: { shape: TextShape; scale: number; pageWidth: number }): ReactElement {
  const fontSize = shape.size * scale;
  const box = {
    left: shape.x * scale - pageWidth * SHARE_BEFORE_ANCHOR[shape.anchor],
    top: shape.y * scale - fontSize * BASELINE,
    width: pageWidth,
    alignItems: ALIGNMENT[shape.anchor],
  };
  const font = { fontSize, lineHeight: fontSize * LINE_HEIGHT, fontWeight: weightOf(shape), color: shape.fill };
  return (
    <View style={[styles.line, box]}>
      <Text allowFontScaling={false} numberOfLines={1} style={[styles.text, font]}>
        {shape.text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { overflow: 'hidden' },
  line: { position: 'absolute' },
  text: { fontFamily: FONT_FAMILY, includeFontPadding: false },
});
