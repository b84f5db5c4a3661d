import { ApiError } from '../../../src/services/api.service.js';

export function createRefusal(status, code, details) {
    return new ApiError(status, { code, message: code, ...details });
}
