// Node's Buffer makes @exodus/bytes trust Expo's UTF-8-only TextDecoder. A phone has no Buffer, so load it without one.
const nodeBuffer = globalThis.Buffer;
delete globalThis.Buffer;
jest.requireActual('@exodus/bytes/encoding.js');
globalThis.Buffer = nodeBuffer;
