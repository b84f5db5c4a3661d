import { createContext, useContext } from 'react';

/**
 * Everything outside the app, as an entry point passes it to <App services={...}>.
 * Functions that reach the server reject with an ApiError.
 *
 * settings    {apiUrl, appVersion, deviceLocale, platform}
 * clock       now() -> epoch milliseconds
 * storage     getItem(key), setItem(key, text), removeItem(key); all return promises
 * lifecycle   subscribeToConnectivity(isOnline => {}), subscribeToForeground(isForeground => {})
 * api         request({method, url, params, body, token}) -> JSON body
 * realtime    connect(token), disconnect(), isConnected(), request(eventName, payload) -> data,
 *             subscribe(eventName, handler) -> unsubscribe; also emits 'connected' and 'refused'
 * push        register(token) with the session token, or null to stop;
 *             onNotification(handler) -> unsubscribe, setCategoryEnabled(category, on)
 * location    getPermission(), requestPermission() -> 'granted' | 'requestable' | 'denied' | 'disabled'
 *             readPosition() -> {lat, lng, accuracyM, locationStatus}, or {locationStatus} without a fix
 * files       download({url, token, fileName, onProgress(fraction)}) -> uri; stores only a whole 200
 *             reply, and nothing if clear() was called meanwhile
 *             getUri(fileName) -> uri or null, list() -> file names, remove(fileName), clear()
 *             upload({url, token, fields, file}) -> JSON body of a multipart POST, file part last
 * filePicker  pickAttachment() -> {uri, name, type, size}, or null when cancelled
 * ssoBrowser  open(url), getInitialUrl() -> the link that launched the app or null,
 *             subscribe(url => {}) -> unsubscribe
 * PdfView         component: {uri, onPageChange(page, pageCount), onError}
 * DateTimePicker  component, open while mounted: {mode: 'date' | 'time', title, value, minimumDate,
 *                 maximumDate, onConfirm(value), onCancel}; values are YYYY-MM-DD or HH:mm
 */
export const ServicesContext = createContext(null);

export function useServices() {
    return useContext(ServicesContext);
}
