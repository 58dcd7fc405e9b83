import { Body } from '../components/calculator/Body';
import { CalculatorHeader } from '../components/calculator/CalculatorHeader';
import { CalculatorProvider } from '../components/calculator/CalculatorProvider';
import { Readout } from '../components/calculator/Readout';
import { findCalculator } from '../utils/calculators';

export function CalculatorScreen({ route: { params } }) {
  return (
    <CalculatorProvider calculator={findCalculator(params.id)} storedForm={params.form}>
      <CalculatorHeader />
      <Body />
      <Readout />
    </CalculatorProvider>
  );
}
