export interface PasskeyServices {}
