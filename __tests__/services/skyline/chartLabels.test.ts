import { EVENT_IDS } from '../../../constants/eclipses';
import { createFormatter } from '../../../services/i18n/formatter';
import { getBoundsAround, intersectsBounds } from '../../../services/map/planar';
import { layOutChartLabels } from '../../../services/skyline/chartLabels';
import { layOutSkylineChart } from '../../../services/skyline/skylineChart';
import { listRecommendedSpots } from '../../../services/spots/recommendedSpots';

/** Portuguese with 12-hour time has the widest labels. */
const formatter = createFormatter({ language: 'pt', timeFormat: '12' });

describe.each([254, 324, 574])('at every shortlisted spot, in a drawing %d pt wide', (width) => {
  const layouts = EVENT_IDS.flatMap((eventId) => listRecommendedSpots(eventId)).map(
    ({ observation }) => {
      const chart = layOutSkylineChart(observation, width, 220);
      const { markerLabels } = layOutChartLabels(formatter, observation, chart);
      return {
        name: formatter.formatPlaceName(observation.place),
        trackBounds: chart.trackPoints.map(({ x, y }) => getBoundsAround([x, y], 1)),
        labelBounds: markerLabels.map(({ bounds }) => bounds),
      };
    },
  );

  test('no label covers the track', () => {
    const overlapping = layouts.filter(({ labelBounds, trackBounds }) =>
      labelBounds.some((label) => trackBounds.some((point) => intersectsBounds(label, point))),
    );
    expect(overlapping.map(({ name }) => name)).toEqual([]);
  });

  test('no label covers another', () => {
    const overlapping = layouts.filter(({ labelBounds }) =>
      labelBounds.some((label) =>
        labelBounds.some((other) => other !== label && intersectsBounds(label, other)),
      ),
    );
    expect(overlapping.map(({ name }) => name)).toEqual([]);
  });
});
