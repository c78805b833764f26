import { ReviewScreen } from '../Reviews/ReviewScreen.js';
import { ReviewsScreen } from '../Reviews/ReviewsScreen.js';
import { OpenProceduresScreen } from './OpenProceduresScreen.js';
import { ReportSlotsScreen } from './ReportSlotsScreen.js';

export const REPORT_ROUTES = {
  ReportSlots: ReportSlotsScreen,
  OpenProcedures: OpenProceduresScreen,
  Reviews: ReviewsScreen,
  Review: ReviewScreen,
};
