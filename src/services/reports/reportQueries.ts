export const TRAINEE_OVERVIEW_QUERY_KEY = ['reports', 'overview'];
export const REPORT_TRAINEES_QUERY_KEY = ['reports', 'trainees'];
export const TRAINEE_REVIEW_QUERY_KEY = ['reports', 'review'];
export const HOUR_HISTORY_QUERY_KEY = ['reports', 'hourHistory'];
