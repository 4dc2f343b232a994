import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { useFormatter } from "@/contexts/LocaleContext";
import type { ImportAnswers, ImportQuestion } from "@/lib/csv/import/types";
import type { Severity } from "@/types/entities";

import { SeverityMapping } from "./SeverityMapping";

const DAY_PERIODS = ["pm", "am"] as const;
const DURATION_FORMATS = ["minutesSeconds", "hoursMinutes"] as const;

interface QuestionCardProps {
  question: ImportQuestion;
  answers: ImportAnswers;
  onAnswer: (changes: ImportAnswers) => void;
}

export function QuestionCard({ question, answers, onAnswer }: QuestionCardProps): ReactElement {
  const { t } = useTranslation("translation", { keyPrefix: "csvImport.questions" });
  const { formatDate } = useFormatter();

  function matchSeverity(key: string, severity: Severity | undefined): void {
    const severityScale = new Map(answers.severityScale);
    if (severity === undefined) {
      severityScale.delete(key);
    } else {
      severityScale.set(key, severity);
    }
    onAnswer({ severityScale });
  }

  switch (question.kind) {
    case "dateOrder":
      return (
        <Card
          icon="calendar"
          title={t("dateOrder.title", { example: question.example })}
          description={t("dateOrder.description")}
        >
          {question.choices.map(({ order, date }) => {
            const orderName = t(`dateOrder.${order}`);
            return (
              <ListRow
                key={order}
                title={date === null ? t("dateOrder.invalid") : formatDate(date)}
                subtitle={
                  order === question.suggestion
                    ? t("dateOrder.suggested", { order: orderName })
                    : orderName
                }
                isSelected={order === answers.dateOrder}
                onPress={() => onAnswer({ dateOrder: order })}
              />
            );
          })}
        </Card>
      );
    case "dayPeriod":
      return (
        <Card
          icon="sun"
          title={t("dayPeriod.title", { example: question.example })}
          description={t("dayPeriod.description")}
        >
          {DAY_PERIODS.map((dayPeriod) => (
            <ListRow
              key={dayPeriod}
              title={t(`dayPeriod.${dayPeriod}`)}
              isSelected={dayPeriod === answers.dayPeriod}
              onPress={() => onAnswer({ dayPeriod })}
            />
          ))}
        </Card>
      );
    case "durationFormat":
      return (
        <Card
          icon="clock"
          title={t("durationFormat.title", { example: question.example })}
          description={t("durationFormat.description")}
        >
          {DURATION_FORMATS.map((durationFormat) => (
            <ListRow
              key={durationFormat}
              title={t(`durationFormat.${durationFormat}`)}
              isSelected={durationFormat === answers.durationFormat}
              onPress={() => onAnswer({ durationFormat })}
            />
          ))}
        </Card>
      );
    case "severityScale":
      return (
        <Card
          icon="sliders"
          title={t("severityScale.title")}
          description={t("severityScale.description")}
        >
          {question.values.map(({ key, text, rowCount, isRecognized }) => (
            <SeverityMapping
              key={key}
              source={t("severityScale.value", { text })}
              sheetTitle={t("severityScale.sheetTitle", { text })}
              rowCount={rowCount}
              severity={answers.severityScale?.get(key)}
              isRequired={question.isRequired && isRecognized}
              onChange={(severity) => matchSeverity(key, severity)}
            />
          ))}
        </Card>
      );
    case "defaultSeverity":
      return (
        <Card
          icon="help-circle"
          title={t("defaultSeverity.title")}
          description={t(
            `defaultSeverity.${question.isRequired ? "required" : "optional"}Description`,
          )}
        >
          <SeverityMapping
            source={t("defaultSeverity.value")}
            sheetTitle={t("defaultSeverity.title")}
            rowCount={question.rowCount}
            severity={answers.defaultSeverity}
            isRequired={question.isRequired}
            onChange={(defaultSeverity) => onAnswer({ defaultSeverity })}
          />
        </Card>
      );
  }
}
