/** Props that a browser renders correctly either way, and a phone does not. */
import { render, screen } from '@testing-library/react-native';

import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { StatGrid } from '../../../components/ui/StatGrid';
import { SwitchRow } from '../../../components/ui/SwitchRow';

test('the native switch receives its label as accessibilityLabel', async () => {
  await render(<SwitchRow title="Spoken cues" value={false} onChange={jest.fn()} />);
  expect(screen.getByLabelText('Spoken cues')).toHaveProp('accessibilityLabel', 'Spoken cues');
});

describe('Yoga gives all available width to a content-sized row with a growing child', () => {
  test('so a segment does not grow by default', async () => {
    const options = [{ value: 'live', label: 'Live' }];
    await render(
      <SegmentedControl label="Mode" options={options} value="live" onChange={jest.fn()} />,
    );
    expect(screen.getByRole('radio')).not.toHaveStyle({ flexGrow: 1 });
  });

  test('so a stat does not grow', async () => {
    await render(<StatGrid stats={[{ value: '38°', label: 'Sun altitude', testID: 'stat' }]} />);
    expect(screen.getByTestId('stat')).not.toHaveStyle({ flexGrow: 1 });
  });
});
