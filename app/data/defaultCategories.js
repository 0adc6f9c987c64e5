export const DEFAULT_CATEGORY_NAMES = ['Starter', 'Main', 'Dessert', 'Side', 'Breakfast', 'Drink']

export const PRESELECTED_CATEGORY_NAME = 'Main'
