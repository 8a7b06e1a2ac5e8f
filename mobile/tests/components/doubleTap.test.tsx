import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from '@/components/ui/Button';
import { LeanPressable } from '@/platform/lean';

let start = 0;

/** The names of the controls that act on these taps, each given as its control, milliseconds and x. */
function actionsOf(...taps) {
  const acted = [];
  render(
    <>
      <Button label="Approve" onPress={() => acted.push('Approve')} />
      <LeanPressable aria-label="Row" onPress={() => acted.push('Row')} />
    </>,
  );
  start += 10_000;
  for (const [name, ms, pageX] of taps)
    fireEvent.press(screen.getByRole('button', { name }), {
      nativeEvent: pageX === undefined ? {} : { timestamp: start + ms, pageX, pageY: 300 },
    });
  return acted;
}

test.each([120, 450])('a second tap %i ms later does nothing, whatever it lands on', (ms) => {
  expect(actionsOf(['Approve', 0, 100], ['Approve', ms, 100])).toEqual(['Approve']);
  expect(actionsOf(['Approve', 0, 100], ['Row', ms, 120])).toEqual(['Approve']);
  expect(actionsOf(['Row', 0, 100], ['Approve', ms, 80])).toEqual(['Row']);
});

test('a later tap, a tap on a neighbour and a screen reader’s press all act', () => {
  expect(actionsOf(['Row', 0, 100], ['Row', 300, 100], ['Row', 600, 100])).toHaveLength(2);
  expect(actionsOf(['Row', 0, 100], ['Approve', 50, 144])).toHaveLength(2);
  expect(actionsOf(['Row', 0, 100], ['Row'], ['Row'])).toHaveLength(3);
});
