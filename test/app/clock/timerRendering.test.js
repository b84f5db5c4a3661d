import { screen } from '@testing-library/react-native';
import * as appTextModule from '../../../src/components/ui/AppText.js';
import { advanceTime, pressControl, renderApp } from '../../support/app/renderApp.js';

test('a tick of the running timer renders no other text on Home', async () => {
    const renderText = jest.spyOn(appTextModule, 'default');
    await renderApp();
    await pressControl('Clock in');
    await advanceTime(2000);
    renderText.mockClear();

    await advanceTime(1000);

    expect(screen.getByRole('timer')).toHaveTextContent('0:00:03');
    expect(renderText.mock.calls.map(([props]) => props.variant)).toEqual(['timer', 'headline']);
});
