import { splitWords } from './word-classes';

/** Between semicolons, the forms of one given name. A client with one may be called by the others. */
export const NAME_FORMS = `
  abdullah abdul; abigail abby abbie gail; abraham abe; adalberto norberto rigoberto beto;
  adelaide adeline addie; agnes agatha aggie; albert alberto al bert bertie beto;
  alberta bertha bertie birdie; aleksandr aleksandra sasha shura alex;
  alexander alexandra alejandro alex sandy sasha; alfonso poncho; alfred alfredo al fred alfie;
  alice alicia allie; alistair alastair alton alden alvaro aldo al; alonzo lonnie lon;
  aloysius alphonse alonzo al; alphonso fonzie; alvin alan allen al; amanda mandy; ambrose brose;
  amelia millie amy; anastasia stacy nastya; andrew andres andy drew; angela angelina angie;
  ann anne anna annie nan nancy; anthony antonio tony; antoinette antonia toni; anton tony;
  antonio tono; araceli cheli; archibald archie; arnold arnie; arthur arturo art artie;
  assunta susie; august augustus gustavo gus; augusta gussie; augustine gus augie;
  barbara barb barbie babs; barnabas barnaby barney; bartholomew bart; beatrice beatriz bea trixie;
  benjamin ben benny; bernard bernice bernadette bernie barney; bernice bunny; beverly bev;
  bradley brad; bridget bridie biddy; bronislawa bronia; burton burt; calvin cal; carlton carl;
  caroline carolyn carol carrie; casimir caz cass; cassandra cassie sandy;
  catherine katherine kathryn kathleen cathy kathy kate katie kay kitty; cecilia celia cece;
  charles charlie chuck chas charley chip; charlotte lottie; chester chet;
  christine christina chris chrissy tina; christopher chris kit; clarence clay; clayton clay;
  clementine clem tina; cleophus cleopatra cleo; cleveland cleve; clifford clifton cliff;
  concepcion concha conchita; concetta connie; conrad connie; constance connie; consuelo chelo;
  cordelia delia; cornelia nellie connie; cornelius neil connie neal; curtis curt; cynthia cindy;
  cyrus cyril cy; daniel dan danny; david dave davey; deborah debra deb debbie; deirdre dee;
  delbert del; demetrios jim jimmy; dennis denny; desmond des; dexter dex; diane diana di;
  dinah di; dmitri dmitry dima; dolores delores lola dee; dominic dom nick; donald don donnie;
  dorothy dorothea dot dottie dotty dolly dora dodie; douglas doug; dwight ike; edith edie;
  edmond edwina eddie; edmund ed; edna eddie; eduardo eddie lalo ed;
  edward edwin edgar edmund ed eddie ted ned; edwina ed;
  ekaterina yekaterina katarzyna katya kasia; eleanor elinor ellen ellie nora nell nellie lenore;
  eleanora eleonora nora ellie; elias elijah eli; elisabeth liz beth betty elsie;
  elizabeth liz lizzie beth betty betsy bess bessie eliza libby bette lisa liza elsie bettie;
  ellsworth elwood woody; emily emma emmy; emmanuel manny; emmett em; enrique kike quique;
  ernest ernesto ernie; ernestine ernie tina; esperanza espie; esther estelle essie; eudora dora;
  eugene gene; eugenia genie; eulalia lalie lala; euphemia effie; evangeline eva angie;
  evelyn evie; everardo lalo; ezekiel zeke; federico fede; ferdinand ferdie fred; fernando nando;
  filomena mena; fitzgerald fitz; florence flo flossie; frances fran frannie fanny;
  francis franklin frank frankie; francisca paquita pancha; francisco paco pancho;
  frederick fred freddie fritz; gabriel gabriela gabe gabby; gaetano guy; galina galya;
  genevieve gen jenny; georgia georgina georgie; gerald gerard jerome jerry gerry;
  geraldine geri gerry gerri jeri jerry; gertrude gertie trudy; gilbert gil; giovanni gianni john;
  giuseppe joe peppe beppe; giuseppina josie pina; gloria glo; gordon gordy; graciela chela;
  gregorio goyo; gregory greg; griselda zelda; guadalupe lupe lupita; guillermo memo;
  gustav gustave gus; gwendolyn gwen; harold harry hal; harriet hattie; harrison harry;
  heinrich hendrik henry hank; helen nellie; henrietta etta hettie hattie; henry hank harry;
  herbert herb; hezekiah hez; hildegard hilda; hortencia hortensia tencha; hortense tensie;
  howard howie; hubert hugh; humberto heriberto gilberto beto; hyman hy; ibrahim abe;
  ignacia nacha; ignacio nacho; ignatius ignacio iggy; imogene jean genie; inocencia chencha;
  irene rene; irina ira; irving irv; isaac ike; isabel isabella izzy bella chabela;
  isadora izzy dora; isadore isidore izzy; isaiah ike; ivan vanya; jacob jake; jacqueline jackie;
  james jim jimmy jamie jimmie; janet janice jan; jeanette annette nettie;
  annabel annabelle annette annamae annie; cormac malcolm mac; leland lee; everett evelyn ev;
  gerardo jerry; mordecai morty; katharine kitty kate kathy; pierre pete; luella lou; imelda mel; jebediah jeb;
  jedediah jed; jefferson geoffrey jeff; jeffrey jeff; jennifer jen jenny; jeremiah jerry;
  jessica jess jessie; jesus chuy; joan joanne joanie; joaquim joaquin jack;
  johanna hanna joanna joanne jo; johannes johann hans; john jack johnny johnnie; jonathan jon;
  jose pepe; josefa jo pepa; joseph joe joey; josephine josefina jo josie; josiah joe jo;
  juanita janie nita juana; judith judy; julius julian jules; juniper june; kazimierz casimir kaz;
  kendrick ken; kenneth ken kenny; kimberly kim; konstantinos constantine gus kostas dino;
  lafayette fate; lavinia vinnie; lawrence laurence larry; lemuel lem; leocadia lottie;
  leonard len lenny leo; leonora nora; leopold leon leo; leopoldo polo; leroy roy lee;
  lester leslie les; letitia leticia letty tish; lewis lew lou; lillian lil lily lilly;
  loretta lorraine lori retta; louis louise lou louie; lucia lu; lucille lucia lucy lu;
  lucinda cindy; lucretia crete; luella lula lulu; luigi lou gino; luis lucho; luther lucius lou;
  lyudmila ludmila lyuda mila; madeline maddie; magdalena lena; malcolm mal mac; malgorzata gosia;
  manuel emanuel emmanuel manny;
  margaret maggie peggy peg marge margie meg madge daisy greta midge;
  marguerite margarita rita margo; marilyn lynn; marion marian mamie; marjorie marge margie;
  martha martin marty mattie patsy; marvin marv; mary molly polly mamie mae; matilda tillie mattie;
  matthew matt; matthias mateo matt; maureen mo reenie; maxine maxwell max;
  melinda belinda mindy linda; melissa missy; melvin mel; mercedes meche;
  michael mike mikey mickey; michelle shelly; miguel mike; mikhail misha; mildred millicent millie;
  minerva minnie; miriam mimi; mitchell mitch; mohammed muhammad mohamed mohammad mo;
  montgomery monty; mordechai moshe moe; morris maurice moe mo; mortimer morton mort; moses mo moe;
  myrtle myrt; nadezhda nadia nadya; nancy nan; natalia natasha; nathan nathaniel nate nat;
  nicholas nick; nicole nikki; nikolai nicolas nicola nick kolya; norman norm; obadiah obie;
  octavia tavi; olga olya; oliver olivia ollie; ophelia ophie; orville orv; oswald oscar ozzie oz;
  pamela pam; pasquale pat patsy; patricia pat patty patsy trish tricia; patrick pat paddy;
  pauline paulette polly; pearline pearlie; pedro pete; penelope penny; percival percy; peter pete;
  philip phillip phil; philippa pippa pip; priscilla cilla; prudence prue; rafael rafa;
  ramona mona; randall randolph randy; raymond ray ramon; rebecca becky; refugio cuca;
  regina gina reggie; reginald reggie; rhoda rhodie; ricardo ricky rick rico;
  richard rich richie rick ricky dick; robert roberto bob bobby rob robbie beto bobbie bert;
  roberta bobbie bobbi bobby; roderick rod; rodney rod; ronald ron ronnie; roosevelt rosie;
  rosalind roslyn roz lindy; rosario charo chayo; rose rosa rosemary rosalie rosie;
  rudolph rodolfo rudy; russell russ rusty; ruth ruthie; rutherford ford; salvador chava;
  salvatore salvador sal; samuel samantha sam sammy; sandra sandy; sanford sandy; santiago santi;
  sarah sara sally sadie sal; seymour silas sy si; sheldon shelly; sherman sherm; shirley shirl;
  sidney sid; sigmund siegfried ziggy; socorro coco; soledad chole; solomon sol;
  sophia sofia sophie; stanislaw stanislaus stan; stanley stan; stephanie steph stevie;
  stephen steven steve; susan suzanne sue susie suzy; susanna susannah sue sukey;
  svetlana sveta lana; sylvester sly; sylvia syl; tadeusz ted tadek; tallulah lula; tatiana tanya;
  terence terrance terry; terrence terry; thaddeus tad thad; theodora teddy dora thea;
  theodore ted teddy theo; theresa teresa terry tess tessie; thomas tom tommy tommie;
  thomasina tommie; timothy tim; tobias toby; tyler tyrell ty; tyrone ty; ulrich ulrike uli;
  ulysses lyss; ursula ursie; valentina valya tina; valerie val; vasilios bill; vernon vern;
  veronica ronnie; victor vic; victoria vicky vicki; vincent vince vinny vinnie vicente chente;
  viola violet vi; virginia ginny ginger; vivian viv vi; vladimir vova; walter wallace walt wally;
  wesley wes; wilbur wilbert willard willis willie; wilfred fred; wilhelm willi willy;
  wilhelmina wilma minnie billie mina willa; wilhelmine mina minnie billie;
  william bill billy will willie wm willy billie liam; winifred winnie; wojciech wojtek;
  wolfgang wolf; xavier javier javi; yevgenia evgenia zhenya; yevgeny evgeny zhenya; yolanda yoli;
  yvonne vonnie; zachariah zack zeke; zachary zach; zbigniew zbyszek; zebulon zeb`
  .split(';')
  .map(splitWords);

/** Words common in notes that also start a given name, as "her" starts Herbert. */
export const WORDS_LIKE_SHORT_NAMES = new Set(
  splitWords(`
  abd all and arm ate bed can car care chest con cont day did due ear eat far fell for had has
  her him his how lab lat left leg let low mar may med mod mon neb new nor not off old pain per
  pill red said sat saw see set she son sun temp the tid very wall war was wed who will mild just
  rest here line ring other then them real over under stand`),
);
