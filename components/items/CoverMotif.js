import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

// Motifs fill the top 80 units of a 100 × 150 poster, and extend sideways for square covers.
const MOTIFS = {
  discs: (
    <>
      <Circle cx={30} cy={50} r={18} opacity={0.5} />
      <Circle cx={72} cy={36} r={30} />
    </>
  ),
  arch: <Path fillRule="evenodd" d="M20 72V43a30 30 0 0 1 60 0v29H64V47a14 14 0 0 0-28 0v25Z" />,
  waves: [0, 1, 2, 3].map((index) => (
    <Path
      key={index}
      opacity={1 - index * 0.2}
      d={`M-40 ${16 + index * 13}q15 10 30 0t30 0t30 0t30 0t30 0t30 0v5q-15-10-30 0t-30 0t-30 0t-30 0t-30 0t-30 0Z`}
    />
  )),
  rings: [42, 31, 20, 9].map((radius) => (
    <Circle key={radius} cx={68} cy={32} r={radius} opacity={0.34} />
  )),
  peaks: (
    <>
      <Path opacity={0.5} d="M74 28l34 42H40Z" />
      <Path d="M-4 70 38 15l42 55Z" />
    </>
  ),
  columns: [34, 54, 42, 60].map((height, index) => (
    <Rect
      key={height}
      x={15 + index * 18.5}
      y={73 - height}
      width={14}
      height={height}
      rx={7}
      opacity={index % 2 ? 1 : 0.55}
    />
  )),
  sunset: (
    <>
      <Path d="M18 48a32 32 0 0 1 64 0Z" />
      {[0, 1, 2].map((index) => (
        <Rect
          key={index}
          x={18 + index * 9}
          y={53 + index * 8}
          width={64 - index * 18}
          height={4}
          rx={2}
          opacity={0.75 - index * 0.2}
        />
      ))}
    </>
  ),
  petals: (
    <>
      <Path d="M49 42Q19 42 19 12q30 0 30 30ZM51 44q30 0 30 30-30 0-30-30Z" />
      <Path opacity={0.5} d="M51 42q0-30 30-30 0 30-30 30ZM49 44q0 30-30 30 0-30 30-30Z" />
    </>
  ),
  steps: (
    <>
      <Circle cx={28} cy={26} r={11} opacity={0.55} />
      <Path d="M12 72V58h19V44h19V30h19V16h19v56Z" />
    </>
  ),
};

const VIEW_BOXES = { poster: '0 0 100 150', square: '-22 0 144 144', centered: '-5 -12 110 110' };

/** `layout` is `poster`, `square` (leaving room for a title) or `centered`. */
export default function CoverMotif({ name, color, layout }) {
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOXES[layout]} style={StyleSheet.absoluteFill}>
      <G fill={color}>{MOTIFS[name]}</G>
    </Svg>
  );
}
