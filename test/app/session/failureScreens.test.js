import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import ErrorBoundary from '../../../src/components/common/ErrorBoundary.js';
import { lightTheme } from '../../../src/theme/theme.js';
import { flushRendering, pressControl, renderApp } from '../../support/app/renderApp.js';

test('a 5xx shows a retry message and keeps the cached data on screen', async () => {
    const { api, realtime } = await renderApp();
    await pressControl('Clock in');
    const text = JSON.stringify({ code: 'server_error', message: 'Internal server error' });
    api.injectFault('GET /clock', { rawReply: { status: 500, text } });

    act(() => realtime.emit('connected'));
    await flushRendering();

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getByText('Working')).toBeOnTheScreen();
});

test('after a rendering error the app can be reopened', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const renderContent = jest.fn(() => {
        throw new Error('Rendering failed');
    });
    const Content = () => renderContent();
    render(
        <PaperProvider theme={lightTheme}>
            <ErrorBoundary onReset={() => renderContent.mockReturnValue(<Text>Home</Text>)}>
                <Content />
            </ErrorBoundary>
        </PaperProvider>,
    );

    await pressControl('Reopen Noonbell');

    expect(screen.getByText('Home')).toBeOnTheScreen();
});
