import { Decimal, type DecimalValue, roundHalfUp } from './decimal'

type CalculatorOperator = '+' | '-' | '*' | '/'
export type CalculatorKey = CalculatorOperator | `${number}` | '.' | 'backspace' | 'clear'

const MAX_EXPRESSION_LENGTH = 120
const MAX_OPERAND_LENGTH = 14
const OPERATOR_PATTERN = /[-+*/]/
const TRAILING_OPERATOR_PATTERN = /[-+*/]$/
const OPERAND_PATTERN = /^(\d+(\.\d*)?|\.\d+)$/

/** Division is deferred to the end, so that `1/3*3` is exactly 1. */
interface Fraction {
  numerator: DecimalValue
  denominator: DecimalValue
}

function evaluateTerm(term: string): Fraction {
  let numerator = new Decimal(1)
  let denominator = new Decimal(1)
  for (const factor of term.split(/(?=[*/])/)) {
    const operand = factor.replace(/^[*/]/, '')
    if (factor.startsWith('/')) denominator = denominator.times(operand)
    else numerator = numerator.times(operand)
  }
  return { numerator, denominator }
}

function addFractions(left: Fraction, right: Fraction): Fraction {
  return {
    numerator: left.numerator
      .times(right.denominator)
      .plus(right.numerator.times(left.denominator)),
    denominator: left.denominator.times(right.denominator),
  }
}

/**
 * Evaluates `+ - * /` with the usual precedence and rounds half-up once, to minor units.
 * A trailing operator is ignored. Returns null for malformed text, division by zero,
 * or a result that is not a safe integer.
 */
export function evaluateExpression(expression: string, minorUnitDigits: number): number | null {
  if (expression.length > MAX_EXPRESSION_LENGTH) return null
  const text = expression
    .trim()
    .replace(/ *([-+*/]) */g, '$1')
    .replace(TRAILING_OPERATOR_PATTERN, '')
  const operands = text.replace(/^-/, '').split(OPERATOR_PATTERN)
  if (!operands.every((operand) => OPERAND_PATTERN.test(operand))) return null

  const { numerator, denominator } = text
    .split(/(?=[-+])/)
    .map(evaluateTerm)
    .reduce(addFractions)
  const amountMinor = roundHalfUp(numerator.times(10 ** minorUnitDigits).dividedBy(denominator))
  return Number.isSafeInteger(amountMinor) ? amountMinor : null
}

export function isOperator(key: CalculatorKey): boolean {
  return OPERATOR_PATTERN.test(key)
}

/** Returns the expression after one key press. A key that would make it malformed is ignored. */
export function applyKey(expression: string, key: CalculatorKey): string {
  if (key === 'backspace') return expression.slice(0, -1)
  if (key === 'clear') return ''
  const nextExpression = isOperator(key)
    ? appendOperator(expression, key)
    : appendDigit(expression, key)
  return nextExpression.length > MAX_EXPRESSION_LENGTH ? expression : nextExpression
}

function appendOperator(expression: string, operator: string): string {
  return expression === '' ? '' : expression.replace(TRAILING_OPERATOR_PATTERN, '') + operator
}

function appendDigit(expression: string, digitOrPoint: string): string {
  const operand = expression.split(OPERATOR_PATTERN).at(-1) ?? ''
  if (operand.length >= MAX_OPERAND_LENGTH) return expression
  if (digitOrPoint !== '.') {
    return (operand === '0' ? expression.slice(0, -1) : expression) + digitOrPoint
  }
  if (operand.includes('.')) return expression
  return expression + (operand === '' ? '0.' : '.')
}

const OPERATOR_SYMBOLS: Record<CalculatorOperator, string> = {
  '+': '+',
  '-': '−',
  '*': '×',
  '/': '÷',
}

/** Formats `120*2` as `120 × 2`. */
export function formatExpression(expression: string): string {
  return expression
    .replace(/[-+*/]/g, (operator) => ` ${OPERATOR_SYMBOLS[operator as CalculatorOperator]} `)
    .trim()
}
