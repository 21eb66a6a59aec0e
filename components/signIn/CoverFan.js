import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../hooks/useTheme';
import ItemCover from '../items/ItemCover';

// An illustration, not catalog data. Each id selects a palette and a motif.
const COVERS = [
  { id: 'welcome-237', title: 'Solaris', creator: 'Stanisław Lem', side: -1 },
  { id: 'welcome-11', title: 'In the Mood for Love', creator: 'Wong Kar-wai', side: 1 },
  { id: 'welcome-70', title: 'Pedro Páramo', creator: 'Juan Rulfo', side: 0 },
];

export default function CoverFan({ coverWidth }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.fan, { height: coverWidth * 1.65 }]}>
      {COVERS.map(({ id, title, creator, side }) => {
        const transform = [
          { translateX: side * coverWidth * 0.66 },
          { translateY: Math.abs(side) * coverWidth * 0.2 },
          { rotate: `${side * 11}deg` },
        ];
        return (
          <ItemCover
            key={id}
            item={{ id, title, type: 'work', creatorNames: [creator] }}
            width={side === 0 ? coverWidth : coverWidth * 0.86}
            style={[styles.cover, { transform }]}
          />
        );
      })}
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    fan: { alignItems: 'center' },
    cover: { position: 'absolute', boxShadow: palette.raisedShadow },
  });
