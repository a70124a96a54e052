import { IMAGE_DECODERS } from './imageDecoder';
import { startViewer } from './viewer';

startViewer(IMAGE_DECODERS);
