import { correctTimestamp, type StepReportRequest } from '@sunbula/core';
import type { FamilyContext } from '../context';
import { requireFound } from '../http/api-error';
import { upsertStepReport } from '../models/report.model';
import { requireChild } from './child.controller';

export async function saveStepReport(context: FamilyContext, request: StepReportRequest): Promise<null> {
  await requireChild(context, request.childId);
  requireFound(context.catalog.stepsById.get(request.stepId), 'Step');
  const reportedAt = correctTimestamp(request.reportedAt, request.sentAt, context.now);
  await upsertStepReport(context.pool, { ...request, reportedAt });
  return null;
}
