import { IMAGE_DECODERS } from './imageDecoder';
import { decodePdf } from './pdfDecoder';
import { startViewer } from './viewer';

startViewer(new Map([...IMAGE_DECODERS, ['application/pdf', decodePdf]]));
