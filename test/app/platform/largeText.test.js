import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import StackedRow from '../../../src/components/ui/StackedRow.js';
import { pressControl, renderApp } from '../../support/app/renderApp.js';

function renderOnPhone({ width, fontScale }) {
    Dimensions.set({ window: { width, height: 800, scale: 2, fontScale } });
    return renderApp();
}

test.each([
    { width: 320, fontScale: 1, isStacked: false },
    { width: 390, fontScale: 1.3, isStacked: false },
    { width: 320, fontScale: 1.3, isStacked: true },
    { width: 390, fontScale: 2, isStacked: true },
])('rows are stacked at width $width and font scale $fontScale: $isStacked', async phone => {
    await renderOnPhone(phone);

    expect(screen.UNSAFE_queryAllByType(StackedRow).length > 0).toBe(phone.isStacked);
});

test('a stacked row opens its screen', async () => {
    await renderOnPhone({ width: 320, fontScale: 2 });

    await pressControl(/Documents/);

    expect(screen.getByRole('radio', { name: 'Payslips' })).toBeOnTheScreen();
});
