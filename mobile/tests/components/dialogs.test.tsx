import { act, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { Dialog } from '@/components/ui/Dialog';
import '@/i18n';

const dialogs = (...titles) => (
  <View>
    {titles.map((title) => (
      <Dialog key={title} title={title} onClose={() => {}} />
    ))}
  </View>
);
const shown = () => screen.queryAllByRole('heading').map(({ props }) => props.children);

function expectAfterGap(element, title) {
  screen.rerender(element);
  expect(shown()).toEqual([]);
  act(() => jest.advanceTimersByTime(100));
  expect(shown()).toEqual([title]);
}

test('one dialog shows at a time, and never before the last has left', () => {
  jest.useFakeTimers();
  render(dialogs('Approve'));
  expect(shown()).toEqual(['Approve']);
  expectAfterGap(dialogs('Find'), 'Find');
  expectAfterGap(dialogs('Find', 'Sure?'), 'Sure?');
  expectAfterGap(dialogs('Find'), 'Find');
});
