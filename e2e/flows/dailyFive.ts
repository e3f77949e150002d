import type { AppDriver } from '../AppDriver';

/** Each key is a guess. In its feedback, `G` is green, `Y` is yellow and `-` is gray. */
export async function enterGuesses(app: AppDriver, feedbackByGuess: Record<string, string>) {
  await app.openTool('dailyFive');
  await app.enterText(app.texts.dailyFive.guesses, Object.keys(feedbackByGuess).join(''));
  for (const [index, clue] of [...Object.values(feedbackByGuess).join('')].entries()) {
    for (let tapCount = 0; tapCount < '-YG'.indexOf(clue); tapCount++) {
      await app
        .getControl(/^\p{Lu}, /u)
        .nth(index)
        .click();
    }
  }
}
