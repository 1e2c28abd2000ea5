import type * as phone from './biometrics';

export const bestProof: typeof phone.bestProof = async () => 'password';
export const askDevice: typeof phone.askDevice = async () => 'failed';
