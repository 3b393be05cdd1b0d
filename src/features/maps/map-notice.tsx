import type { UnavailableStatus } from '../../domain/report/report-model';
import { Banner } from '../../ui/banner';
import { useTheme } from '../../ui/use-theme';
import type { LayerModel } from '../../use-cases/area-statistics/layer-model';
import { describeLayerProblem } from './map-texts';

export type RenderFailure = 'tiles' | 'map';

interface MapNoticeProps {
  model: LayerModel;
  shapeStatus: 'ready' | UnavailableStatus;
  renderFailure: RenderFailure | null;
  onRetry(): void;
}

function selectNotice({ model, shapeStatus, renderFailure }: MapNoticeProps) {
  const listHint = model.status === 'ready' ? ' The list still works.' : '';
  if (renderFailure === 'map') return { message: `Couldn’t draw the map.${listHint}`, canRetry: true };
  if (shapeStatus === 'offline')
    return { message: `The map isn’t available offline yet.${listHint}`, canRetry: true };
  if (shapeStatus === 'error') return { message: `Couldn’t load the map.${listHint}`, canRetry: true };
  if (shapeStatus === 'loading') return { message: 'Loading the map…', canRetry: false };
  const layerProblem = model.status === 'ready' && describeLayerProblem(model);
  if (layerProblem) return { message: layerProblem, canRetry: model.refreshFailure !== null };
  return renderFailure === 'tiles' ? { message: 'Couldn’t load the street map.', canRetry: true } : null;
}

/** Shows one banner, for the map’s highest-priority failure or loading state. */
export function MapNotice(props: MapNoticeProps) {
  const { colors } = useTheme();
  const notice = selectNotice(props);
  if (notice === null) return null;
  return (
    <Banner
      message={notice.message}
      action={notice.canRetry ? { label: 'Retry', onPress: props.onRetry } : undefined}
      style={{ backgroundColor: colors.card }}
    />
  );
}
