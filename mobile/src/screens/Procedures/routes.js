import { ApprovalScreen } from '../Approvals/ApprovalScreen.js';
import { ProcedureScreen } from './ProcedureScreen.js';

export const PROCEDURE_ROUTES = { Procedure: ProcedureScreen, Approval: ApprovalScreen };
