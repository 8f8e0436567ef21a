export { decoderFor, type Decode } from '../../io/text/decoder';

export const WESTERN_CODE_PAGE = 1252;
