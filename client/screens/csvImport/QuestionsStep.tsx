import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FormContent } from "@/components/FormContent";
import type { ImportAnswers, ImportQuestion } from "@/lib/csv/import/types";

import { ContinueButton } from "./ContinueButton";
import { QuestionCard } from "./QuestionCard";
import { StepHeader } from "./StepHeader";
import type { StepProps } from "./useImportFlow";

function isAnswered(question: ImportQuestion, answers: ImportAnswers): boolean {
  if (question.kind !== "severityScale") {
    return answers[question.kind] !== undefined;
  }
  const unmatchedValues = question.values.filter(({ key }) => !answers.severityScale?.has(key));
  return (
    unmatchedValues.length < question.values.length &&
    !unmatchedValues.some(({ isRecognized }) => isRecognized)
  );
}

export function QuestionsStep({ step, flow }: StepProps<"questions">): ReactElement {
  const { t } = useTranslation();
  const {
    survey: { questions },
    parseOptions,
  } = step;
  const isComplete = questions.every(
    (question) => !question.isRequired || isAnswered(question, parseOptions),
  );

  return (
    <FormContent
      footer={
        <ContinueButton
          flow={flow}
          error={isComplete ? undefined : t("csvImport.questions.required")}
          onContinue={() => flow.advanceMutation.mutateIfIdle(step)}
        />
      }
    >
      <StepHeader
        stepName={step.name}
        title={t("csvImport.questions.title")}
        description={t("csvImport.questions.description")}
      />
      {questions.map((question) => (
        <QuestionCard
          key={question.kind}
          question={question}
          answers={parseOptions}
          onAnswer={(answers) =>
            flow.setStep({ ...step, parseOptions: { ...parseOptions, ...answers } })
          }
        />
      ))}
    </FormContent>
  );
}
