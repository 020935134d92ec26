const splitWords = (text) => text.trim().split(/\s+/);

const LATIN_NAMES = {
  girls: splitWords(`Aarohi Anaya Anjali Aradhya Ayesha Chahat Diya Gauri Gudiya Ishika Jyoti Kajal Kavya Khushi Lakshmi
    Mahi Muskan Naina Neha Nidhi Pari Payal Prachi Radha Riya Roshni Saanvi Sana Shivani Simran Tanu Zoya`),
  boys: splitWords(`Aarav Abhay Aditya Aman Ankit Ansh Arjun Aryan Ayush Deepak Dev Faizan Golu Harsh Imran Kartik
    Krishna Lavkush Mohit Naitik Prince Raj Rishabh Rohan Sahil Shivam Suraj Vansh Veer Vivek Yash`),
  women: splitWords(`Aarti Archana Babita Geeta Kiran Kusum Lalita Madhuri Mamta Manju Meena Nasreen Neelam Nirmala
    Poonam Priyanka Rani Reena Rubina Sangeeta Sarita Savita Seema Shabana Suman Sushila Uma Urmila`),
  surnames: splitWords("Bhargav Gautam Gupta Kashyap Maurya Nishad Pal Prajapati Rathore Rawat Sharma Verma Yadav"),
};

const DEVANAGARI_NAMES = {
  girls: splitWords("आराध्या अनन्या काव्या खुशी गौरी परी मुस्कान राधिका सृष्टि"),
  boys: splitWords("अंश अर्जुन आयुष कार्तिक कृष्णा प्रिंस रुद्र शिवांश"),
  women: splitWords("आरती गीता पूनम ममता मीना संगीता सरिता सुमन"),
  surnames: splitWords("गौतम कश्यप मौर्य पाल रावत वर्मा यादव"),
};

const DEVANAGARI_PROBABILITY = 0.15;

export const VILLAGE_NAMES = splitWords(`Akbarpur Bahadurpur Bhawanipur Chandpur Daulatpur Fatehpur Gopalpur Haripur
  Jalalpur Kamalpur Lalpur Madhopur Narayanpur Paharpur Raghunathpur Saidpur Tajpur Udaipur`);

/** Returns names for the members of one family, who share a surname and a script. */
export function generateFamilyNames(random) {
  const names = random.isTrue(DEVANAGARI_PROBABILITY) ? DEVANAGARI_NAMES : LATIN_NAMES;
  const surname = random.pickOne(names.surnames);
  const createName = (givenNames) => `${random.pickOne(givenNames)} ${surname}`;
  return { mother: createName(names.women), female: createName(names.girls), male: createName(names.boys) };
}
