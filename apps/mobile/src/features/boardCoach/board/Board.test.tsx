import { fireEvent, screen } from '@testing-library/react-native';

import { createTestGame } from '../../../../test/games';
import { enterText, pressControl, renderScreen } from '../../../../test/renderScreen';

/** A square creates a new style object in each render. */
function getStylesBySquare() {
  return new Map(
    screen.getAllByTestId(/^[A-O]\d+$/).map(({ props }) => [props.testID, props.style]),
  );
}

async function findRenderedSquares(runAction) {
  const previousStyles = getStylesBySquare();
  await runAction();
  return [...getStylesBySquare()]
    .filter(([name, style]) => style !== previousStyles.get(name))
    .map(([name]) => name);
}

beforeEach(() =>
  renderScreen('boardEditor', {
    params: { game: createTestGame('CAT', { rack: 'SY' }) },
    words: ['CAT', 'CATY', 'SCAT'],
  }),
);

test('typing a letter renders only its square and the cursor', async () => {
  await fireEvent.press(screen.getByTestId('K8'));

  expect(await findRenderedSquares(() => enterText('Letters for the board', 'S'))).toEqual([
    'K8',
    'L8',
  ]);
});

test('selecting a play renders only the squares of the two plays', async () => {
  await pressControl('Find best plays');
  await screen.findByText('I played this');

  expect(await findRenderedSquares(() => pressControl(/^SCAT/))).toEqual(['G8', 'K8']);
});
