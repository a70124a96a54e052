// An entry point imports this module first: jszip accepts stream input only if the global Buffer
// exists when jszip is evaluated.
import { install } from 'react-native-quick-crypto';

install();
