/** It takes no taps and has no fixed size, so it needs nothing added. For rows, give it `p-0`. */
export { Card } from 'heroui-native/card';
