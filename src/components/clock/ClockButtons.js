import { FORGOTTEN_CLOCK_OUT_MS, listAllowedActions } from '@noonbell/domain/clock.js';
import { toEpochMs } from '@noonbell/domain/dates.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useServerClock } from '../../hooks/useNow.js';
import { selectIsTapBlocked } from '../../store/clock/clock.selectors.js';
import { recordClockAction } from '../../store/clock/clock.thunks.js';
import { showErrorToast } from '../../utils/toast.js';
import Banner from '../ui/Banner.js';
import Button from '../ui/Button.js';
import SplitRow from '../ui/SplitRow.js';
import { CLOCK_EVENT_APPEARANCE } from './clockAppearance.js';
import ForgottenClockOutDialog from './ForgottenClockOutDialog.js';
import LocationExplanationDialog from './LocationExplanationDialog.js';

const BUTTON_VARIANTS = { in: 'filled', break_start: 'tonal', break_end: 'tonal', out: 'filled' };

export default function ClockButtons({ state, lastPeriod }) {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const getNowMs = useServerClock();
    const isTapBlocked = useSelector(selectIsTapBlocked);
    const [hasSaveFailed, setHasSaveFailed] = useState(false);
    const [isAskingIfForgotten, setIsAskingIfForgotten] = useState(false);
    const [explanation, setExplanation] = useState(null);

    const getOpenDurationMs = () => getNowMs() - toEpochMs(lastPeriod.events[0].at);

    async function explainLocation() {
        await new Promise(resolve => setExplanation({ onContinue: resolve }));
        setExplanation(null);
    }

    async function recordAction(type) {
        setHasSaveFailed(false);
        const outcome = await dispatch(recordClockAction(type, explainLocation));
        if (outcome === 'not_saved') {
            setHasSaveFailed(true);
        } else if (outcome === 'invalid') {
            showErrorToast({ code: 'invalid_clock_action' });
        }
    }

    function handlePress(type) {
        if (type === 'out' && getOpenDurationMs() >= FORGOTTEN_CLOCK_OUT_MS) {
            setIsAskingIfForgotten(true);
        } else {
            recordAction(type);
        }
    }

    return (
        <>
            <SplitRow minItemWidth={140}>
                {listAllowedActions(state).map(type => (
                    <Button
                        key={type}
                        {...CLOCK_EVENT_APPEARANCE[type]}
                        variant={BUTTON_VARIANTS[type]}
                        label={t(`clock.action.${type}`)}
                        isLocked={isTapBlocked}
                        onPress={() => handlePress(type)}
                    />
                ))}
            </SplitRow>
            {hasSaveFailed && (
                <Banner
                    tone="danger"
                    icon="alert-circle-outline"
                    title={t('clock.notSaved.title')}
                    message={t('clock.notSaved.message')}
                />
            )}
            {explanation && <LocationExplanationDialog onContinue={explanation.onContinue} />}
            {isAskingIfForgotten && (
                <ForgottenClockOutDialog
                    date={lastPeriod.date}
                    openDurationMs={getOpenDurationMs()}
                    onClockOut={() => recordAction('out')}
                    onClose={() => setIsAskingIfForgotten(false)}
                />
            )}
        </>
    );
}
