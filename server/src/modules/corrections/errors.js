import { RequestError } from '../../errors.js';

const REFUSALS = {
    correction_wrong_date: [422, 'Every `in` event must be on the date of the correction'],
    correction_period_too_long: [422, 'A work period must not exceed 16 hours'],
    correction_invalid_order: [422, 'proposedEvents is not a valid sequence of clock events'],
    correction_in_future: [422, 'A proposed event is in the future'],
    correction_clock_out_missing: [422, 'A work period that is not running has no `out` event'],
    correction_unchanged: [422, 'proposedEvents equals the recorded events'],
    correction_before_start: [422, "The date is before the employee's start date"],
    correction_overlap: [409, 'proposedEvents overlaps a work period of a neighbouring day'],
    correction_day_changed: [409, 'The events of the day have changed since the proposal was made'],
    correction_not_pending: [409, 'The correction request is already decided or cancelled'],
};

export function createCorrectionError(code) {
    const [statusCode, message] = REFUSALS[code];
    return new RequestError(statusCode, code, message);
}
