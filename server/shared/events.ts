import type { Context, Listener, MemberContext } from './context';

/** Lets a slice tell, or ask, slices that it must not import. Listeners share its transaction. */
export type BusinessEvent<Payload, Answer, In extends Context> = symbol & {
  readonly signature?: (context: In, payload: Payload) => Answer;
};

export const defineEvent = <
  Payload,
  Answer = void,
  In extends Context = MemberContext,
>(
  name: string,
): BusinessEvent<Payload, Answer, In> => Symbol(name);

export const on = <Payload, Answer, In extends Context>(
  event: BusinessEvent<Payload, Answer, In>,
  react: NoInfer<(context: In, payload: Payload) => Promise<Answer>>,
): Listener => ({ event, react });

export async function emit<Payload, Answer, In extends Context>(
  context: NoInfer<In>,
  event: BusinessEvent<Payload, Answer, In>,
  payload: NoInfer<Payload>,
): Promise<Answer[]> {
  const answers: Answer[] = [];
  for (const listener of context.services.listeners) {
    if (listener.event === event) {
      answers.push(
        (await listener.react(context as never, payload as never)) as Answer,
      );
    }
  }
  return answers;
}
