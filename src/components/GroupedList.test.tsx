import { render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { ThemeProvider } from '../theme';
import { GroupedList } from './GroupedList';
import { Text } from './Text';

const createList = (players: string[]) => (
  <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
    <ThemeProvider scheme="light">
      <GroupedList
        items={players}
        renderRow={player => <Text>{player}</Text>}
      />
    </ThemeProvider>
  </SafeAreaInsetsContext>
);

const getCellLayoutHandler = (text: string) => {
  let element = screen.getByText(text);
  while (element.props.onLayout === undefined) {
    element = element.parent!;
  }
  return element.props.onLayout;
};

test('a late layout event of a removed row is ignored', async () => {
  await render(createList(['Trout', 'Ohtani']));
  const handleLayout = getCellLayoutHandler('Ohtani');
  await screen.rerender(createList(['Trout']));
  const event = { nativeEvent: { layout: { width: 358, height: 90 } } };
  expect(() => handleLayout(event)).not.toThrow();
});
