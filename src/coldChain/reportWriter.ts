/** jspdf is large, so it is not loaded until the first report. */
export const loadReportWriter = () => import('analysis/reports');
