import { render, screen } from '@testing-library/react-native';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path, Rect, Text as SvgText } from 'react-native-svg';

import { PageDrawing } from '@/components/export/page-drawing';
import { smallJob } from '@/tests/lib/export/jobs';
import { exported } from '@/tests/lib/export/request';

const line = (text, anchor) => ({ type: 'text', text, x: 100, y: 50, anchor, size: 9, isBold: true, fill: '#000000' });

test('draws every shape of a look-ahead page, scaled to the width', async () => {
  const { page } = await exported('LA_IMAGE', await smallJob());
  render(<PageDrawing page={page} width={421} />);
  const shapesOf = (type) => page.shapes.filter((shape) => shape.type === type);
  const propsOf = (component) => screen.UNSAFE_getAllByType(component).map(({ props }) => props);
  expect(propsOf(Svg)).toMatchObject([{ width: 421, height: 290, viewBox: '0 0 842 580' }]);
  expect(propsOf(Path)).toMatchObject(shapesOf('path').map(({ type, ...shape }) => shape));
  expect(propsOf(Rect)).toMatchObject(shapesOf('rect').map(({ type, ...shape }) => shape));
  expect(propsOf(SvgText)).toMatchObject(
    shapesOf('text').map(({ text, x, y, anchor, size }) => ({
      children: text,
      x,
      y,
      textAnchor: anchor,
      fontSize: size,
    })),
  );
});

test.each([
  ['start', 'flex-start', 200],
  ['middle', 'center', -200],
  ['end', 'flex-end', -600],
])('leaves joined scripts to the platform, anchored at their %s', (anchor, alignItems, left) => {
  const shapes = ['\u202bصب سقف\u202c', 'छत', '二层 Плита'].map((text) => line(text, anchor));
  render(<PageDrawing page={{ width: 400, height: 300, shapes }} width={800} />);
  expect(screen.UNSAFE_getAllByType(SvgText).map(({ props }) => props.children)).toEqual(['二层 Плита']);
  expect(screen.UNSAFE_getAllByType(Text).map(({ props }) => props)).toMatchObject(
    shapes.slice(0, 2).map(({ text }) => ({ children: text, allowFontScaling: false })),
  );
  const styles = screen.UNSAFE_getAllByType(View).map(({ props }) => StyleSheet.flatten(props.style));
  expect(styles[0].direction).toBe('ltr');
  expect(styles.at(-1)).toMatchObject({ position: 'absolute', left, width: 800, alignItems });
});
