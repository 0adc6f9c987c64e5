import { convertAmount } from './convertAmount'
import { roundQuantity } from './roundQuantity'

const mapQuantities = ({ quantity = null, quantityMax = null, unit = null }, transform) => ({
  quantity: quantity === null ? null : transform(quantity, unit),
  quantityMax: quantityMax === null ? null : transform(quantityMax, unit),
  unit,
})

/** Returns `amount` as it is displayed. Rounding follows the conversion, so that its error is not multiplied. */
export function scaleAmount(amount, scale, conversionOptions) {
  const exactAmount = mapQuantities(amount, quantity => quantity * scale)
  const convertedAmount = convertAmount(exactAmount, conversionOptions)
  return scale === 1 ? convertedAmount : mapQuantities(convertedAmount, roundQuantity)
}
