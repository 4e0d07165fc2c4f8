import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { v4 as newKey } from 'uuid';
import type { InputOf, Operation } from '../../../../core/contracts/operation';
import { Refusal } from '../../../../core/domain/refusal';
import { useService } from '../../application/services';
import { useTranslation } from '../../application/translation';
import { useDialogs } from '../../ui';
import { API } from '../http/api';
import { hasStatus, type AnswerOf } from '../http/connection';
import { refreshTopics } from './queries';

export type Write<Op extends Operation> = (
  input: InputOf<Op>,
) => Promise<AnswerOf<Op>>;

// JSON would write every browser file as {}.
const describeFiles = (_: string, value: unknown): unknown =>
  value instanceof File ? [value.name, value.size, value.lastModified] : value;

/** A write that needs the server now. Offline it is refused, and nothing is held back to fire later. */
export function useWrite<Op extends Operation>(operation: Op): Write<Op> {
  const api = useService(API);
  const client = useQueryClient();
  const dialogs = useDialogs();
  const { t } = useTranslation();
  // A retry of the same input reuses its key, so a write whose answer was lost is not done twice.
  const unconfirmedKeys = useRef(new Map<string, string>()).current;

  return async input => {
    if (!onlineManager.isOnline()) {
      throw new Refusal('needsConnection');
    }
    const content = JSON.stringify(input, describeFiles);
    const key = unconfirmedKeys.get(content) ?? newKey();
    unconfirmedKeys.set(content, key);
    try {
      const answer = await api.call(operation, input, key);
      unconfirmedKeys.delete(content);
      return answer;
    } catch (error) {
      if (hasStatus(error, 409)) {
        await dialogs.tell({
          title: t('common.conflictTitle'),
          text: error.problem.detail,
        });
      }
      throw error;
    } finally {
      void refreshTopics(client, operation.changes ?? []);
    }
  };
}
