/**
 * The odd-one-out word list. No word belongs to two categories (orange,
 * turkey) or forms a second group with words of another (doctor, nurse,
 * ambulance), and no category is a subset of another (birds, animals).
 */
// prettier-ignore
export const WORD_CATEGORIES = {
  animals: ['Tiger', 'Horse', 'Rabbit', 'Zebra', 'Monkey', 'Elephant', 'Giraffe', 'Sheep', 'Wolf', 'Panda'],
  fruits: ['Apple', 'Banana', 'Grape', 'Mango', 'Pear', 'Melon', 'Pineapple', 'Papaya', 'Strawberry', 'Grapefruit'],
  colours: ['Red', 'Blue', 'Green', 'Yellow', 'Purple', 'Pink', 'Brown', 'Black', 'White', 'Grey'],
  countries: ['France', 'Brazil', 'Japan', 'Canada', 'Egypt', 'India', 'Mexico', 'Spain', 'Kenya', 'Norway'],
  vehicles: ['Car', 'Bus', 'Truck', 'Bicycle', 'Tram', 'Taxi', 'Van', 'Scooter', 'Limousine', 'Motorbike'],
  instruments: ['Piano', 'Guitar', 'Violin', 'Flute', 'Trumpet', 'Cello', 'Harp', 'Banjo', 'Clarinet', 'Saxophone'],
  clothes: ['Shirt', 'Jacket', 'Skirt', 'Sweater', 'Jeans', 'Scarf', 'Coat', 'Dress', 'Trousers', 'Blouse'],
  furniture: ['Chair', 'Table', 'Sofa', 'Desk', 'Bed', 'Armchair', 'Stool', 'Bookcase', 'Cupboard', 'Bench'],
  bodyParts: ['Elbow', 'Knee', 'Shoulder', 'Ankle', 'Wrist', 'Nose', 'Chin', 'Thumb', 'Ear', 'Forehead'],
  sports: ['Tennis', 'Football', 'Hockey', 'Basketball', 'Rugby', 'Baseball', 'Boxing', 'Volleyball', 'Judo', 'Badminton'],
  jobs: ['Doctor', 'Teacher', 'Journalist', 'Pilot', 'Nurse', 'Chef', 'Lawyer', 'Dentist', 'Accountant', 'Baker'],
  tools: ['Hammer', 'Wrench', 'Pliers', 'Screwdriver', 'Chisel', 'Drill', 'Shovel', 'Axe', 'Crowbar', 'Rake'],
  weather: ['Rain', 'Snow', 'Fog', 'Thunder', 'Hail', 'Lightning', 'Storm', 'Drizzle', 'Blizzard', 'Sleet'],
  months: ['January', 'February', 'April', 'June', 'July', 'August', 'September', 'October', 'November', 'December'],
};
