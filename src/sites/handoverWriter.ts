/** jspdf is large, so it is not loaded until the first handover. */
export const loadHandoverWriter = () => import('analysis/reports/handover');
