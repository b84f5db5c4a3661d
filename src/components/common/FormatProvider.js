import { toZonedDate } from '@noonbell/domain/dates.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FormatContext, createFormatters } from '../../hooks/useFormat.js';
import { TodayContext, useTimeDerivedValue } from '../../hooks/useNow.js';
import { useProfile } from '../../hooks/useProfile.js';

/** Provides useToday and useFormat once, so that a list row needs no timer of its own. */
export default function FormatProvider({ children }) {
    const { t, i18n } = useTranslation();
    const { timezone } = useProfile().company;
    const today = useTimeDerivedValue(nowMs => toZonedDate(nowMs, timezone));
    const { language } = i18n;
    const formatters = useMemo(
        () => createFormatters({ t, language, timezone, today }),
        [t, language, timezone, today],
    );
    return (
        <TodayContext value={today}>
            <FormatContext value={formatters}>{children}</FormatContext>
        </TodayContext>
    );
}
