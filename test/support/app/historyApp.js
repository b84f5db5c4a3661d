/* eslint-env jest */
import { act, screen } from '@testing-library/react-native';
import { parseEvents } from '../eventText.js';
import { createFakeServices } from '../fakeServices.js';
import { advanceTime, flushRendering, pressControl, renderApp } from './renderApp.js';

/** A Wednesday. */
export const TODAY = '2027-02-03';

export async function setMadridTime(time) {
    jest.setSystemTime(new Date(`${TODAY}T${time}:00+01:00`));
    await advanceTime(1000);
}

/** Renders the app at `time` on TODAY, for an employee who has recorded eventText. */
export async function renderWithEvents(eventText, time) {
    const services = createFakeServices();
    for (const { type, at } of parseEvents(TODAY, eventText)) {
        jest.setSystemTime(new Date(at));
        services.api.recordClockAction(services.api.users.employee, type);
    }
    await setMadridTime(time);
    return renderApp({ services });
}

/** Opens the date or time picker with the button `name`, and confirms value. */
export async function pickValue(name, value) {
    await pressControl(name);
    act(() => screen.UNSAFE_getByType('DateTimePicker').props.onConfirm(value));
    await flushRendering();
}
