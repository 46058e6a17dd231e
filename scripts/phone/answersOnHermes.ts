import bold from 'bytes:src/assets/fonts/Roboto-Bold.ttf';
import regular from 'bytes:src/assets/fonts/Roboto-Regular.ttf';
import {answers} from './answers';

console.log(answers({regular, bold}));
