import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { computeBoundingBox, type BoundingBox, type Coordinates } from '../domain/coordinates';
import { computeGeometryBounds, type AreaShape } from '../domain/maps/geometry';
import { useServices } from '../services/services-context';
import { StateRow } from '../ui/state-view';
import { radii, spacing } from '../ui/theme';
import { createThemedStyles, useTheme } from '../ui/use-theme';

const SHAPE_ID = 'shape';
const PIN_RADIUS_METERS = 200;
const CAMERA_PADDING = { top: spacing.xl, right: spacing.xl, bottom: spacing.xl, left: spacing.xl };

/** A polygon with an optional pin, or a pin alone. */
type InlineMapProps = { label: string } & (
  { geometry: AreaShape['geometry']; pin: Coordinates | null } | { geometry: null; pin: Coordinates }
);

function computeCameraBounds({ geometry, pin }: InlineMapProps): BoundingBox {
  return geometry === null ? computeBoundingBox(pin, PIN_RADIUS_METERS) : computeGeometryBounds([geometry]);
}

/** A still map as the first row of a card. */
export function InlineMap(props: InlineMapProps) {
  const { label, geometry, pin } = props;
  const { AreaMap } = useServices();
  const styles = useStyles();
  const { scheme, colors } = useTheme();
  const [hasFailed, setHasFailed] = useState(false);
  const shapes = useMemo(() => (geometry === null ? [] : [{ id: SHAPE_ID, geometry }]), [geometry]);

  if (hasFailed) {
    const action = { label: 'retry', onPress: () => setHasFailed(false) };
    return <StateRow kind="error" title="Couldn’t draw the map" action={action} />;
  }
  return (
    <View style={[styles.frame, geometry === null ? styles.pinMap : styles.shapeMap]}>
      <AreaMap
        accessibilityLabel={label}
        scheme={scheme}
        shapes={shapes}
        colorsByAreaId={{ [SHAPE_ID]: colors.link }}
        fillOpacity={0.22}
        selectedAreaId={geometry && SHAPE_ID}
        pins={pin === null ? [] : [pin]}
        camera={{ bounds: computeCameraBounds(props), padding: CAMERA_PADDING }}
        isInteractive={false}
        onMapError={() => setHasFailed(true)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The dark basemap has the color of the page, so the card needs an edge here.
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.hairline,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  pinMap: { height: 140 },
  shapeMap: { height: 230 },
}));
