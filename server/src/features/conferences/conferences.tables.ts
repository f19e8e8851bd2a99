export interface ConferencesTables {}
