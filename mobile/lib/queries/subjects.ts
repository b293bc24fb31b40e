import { useQuery } from '@tanstack/react-query';
import { useServices } from '../services/context';
import { getSubjectsOptions } from './options';

export function useSubjects(grade: number) {
  return useQuery(getSubjectsOptions(useServices().api, grade));
}

export function useSubject(grade: number, subjectId: string | undefined) {
  return useSubjects(grade).data?.find(({ id }) => id === subjectId);
}
