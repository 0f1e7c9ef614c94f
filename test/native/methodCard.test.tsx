import {fireEvent, render, screen} from '@testing-library/react-native';
import {MethodCard} from '../../src/components/game/MethodCard';
import {AppProviders} from '../../src/components/layout/AppProviders';
import {createTestServices} from '../fakes/testServices';

test.each([
  [3, 'Κάνε την πρόσθεση.', 'Κάνε την αφαίρεση.'],
  [7, 'Κάνε την πρόσθεση.', 'Κάνε την αφαίρεση.'],
  [23, 'Κάνε την πρόσθεση.', 'Κάνε την αφαίρεση.'],
  [10, 'Βρες το άθροισμα.', 'Βρες τη διαφορά.'],
  [18, 'Βρες το άθροισμα.', 'Βρες τη διαφορά.'],
  [19, 'Πόσα λεπτά είναι;', 'Πόσα μέτρα και πόσα εκατοστά είναι;'],
] as const)(
  'the method card of unit %i steps from "%s" to "%s"',
  (unitId, firstPrompt, lastPrompt) => {
    render(
      <AppProviders services={createTestServices()}>
        <MethodCard unitId={unitId}>{null}</MethodCard>
      </AppProviders>,
    );
    fireEvent(screen.getByTestId(/^board-/), 'layout', {
      nativeEvent: {layout: {width: 420, height: 220}},
    });
    expect(screen.queryByText(firstPrompt)).not.toBeNull();
    while (screen.queryByTestId('step-next')) {
      fireEvent.press(screen.getByTestId('step-next'), {nativeEvent: {}});
    }
    expect(screen.queryByText(lastPrompt)).not.toBeNull();
  },
);
