import { RequestError } from '../errors.js';
import { importFeatureFiles } from '../moduleLoader.js';
import { authenticateToken, listValidSessionIds, requireActor } from '../modules/auth/sessions.js';
import { listActorTeams } from '../modules/people/queries.js';
import {
    getCompanyRoom,
    getEmployeeRoom,
    getManagerRoom,
    getSessionRoom,
    getTeamRoom,
} from './rooms.js';

const SESSION_CHECK_INTERVAL_MS = 60_000;
// The adapter of another process can take up to 3 s longer than this one to listen again.
const RESYNC_DELAY_MS = 3000;

async function listRooms(context, session, socketModules) {
    const { actor } = session;
    const teams = await listActorTeams(context.db, actor);
    const featureRooms = await Promise.all(
        socketModules.map(({ listSocketRooms }) => listSocketRooms(context, actor)),
    );
    return [
        getSessionRoom(session.id),
        getEmployeeRoom(actor.id),
        getCompanyRoom(actor.companyId),
        ...(actor.role === 'manager' ? [getManagerRoom(actor.id)] : []),
        ...teams.map(team => getTeamRoom(team.id)),
        ...featureRooms.flat(),
    ];
}

/** Closes local sockets whose session expired, or ended while this process could not be told. */
export async function disconnectInvalidSockets(
    context,
    sockets = [...context.realtime.io.of('/').sockets.values()],
) {
    const sessionIds = sockets.map(socket => socket.data.session.id);
    const validSessionIds = new Set(await listValidSessionIds(context, sessionIds));
    sockets
        .filter(socket => !validSessionIds.has(socket.data.session.id))
        .forEach(socket => socket.disconnect(true));
}

/**
 * Accepts authenticated sockets on httpServer and returns a function that closes them.
 * modules/<feature>/socket.js exports `listSocketRooms(context, actor)` and
 * `registerSocketHandlers(context, socket)`; the caller is `socket.data.session.actor`.
 */
export async function attachSocketServer(context, httpServer) {
    const { io, events } = context.realtime;
    const socketModules = await importFeatureFiles('socket.js');

    const checkSessions = sockets =>
        disconnectInvalidSockets(context, sockets).catch(error =>
            context.logger.warn({ err: error }, 'Socket session check failed'),
        );

    io.use(async (socket, next) => {
        try {
            const session = await authenticateToken(context, socket.handshake.auth.token);
            requireActor(session);
            socket.data = { session, rooms: await listRooms(context, session, socketModules) };
            next();
        } catch (error) {
            const isRefusal = error instanceof RequestError;
            if (!isRefusal) {
                context.logger.error({ err: error }, 'Socket handshake failed');
            }
            next(new Error(isRefusal ? 'unauthorized' : 'server_error'));
        }
    });
    io.on('connection', socket => {
        socket.join(socket.data.rooms);
        socketModules.forEach(feature => feature.registerSocketHandlers(context, socket));
        // A sign-out or deactivation during the handshake found the socket in no room.
        checkSessions([socket]);
    });
    io.attach(httpServer);

    const sessionCheckTimer = setInterval(checkSessions, SESSION_CHECK_INTERVAL_MS);

    // Events, room changes and sign-outs are lost while the LISTEN connection is down. Closing the
    // transports makes every client authenticate again, get its current rooms and refetch.
    let resyncTimer;
    events.on('listening', () => {
        clearTimeout(resyncTimer);
        resyncTimer = setTimeout(
            () => io.of('/').sockets.forEach(socket => socket.conn.close()),
            RESYNC_DELAY_MS,
        );
    });

    return function closeSockets() {
        clearInterval(sessionCheckTimer);
        clearTimeout(resyncTimer);
        io.engine.close();
    };
}
